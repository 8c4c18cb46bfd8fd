/** Zips the contents of `sourceDirectory` into the job's output directory. */
export async function writeZipFile({ archive }, job, sourceDirectory) {
  const path = `${job.outputDirectory}/${job.fileStem}.zip`;
  job.reportProgress('packing', 0);
  await archive.zipDirectory({
    sourceDirectory,
    path,
    signal: job.signal,
    onProgress: fraction => job.reportProgress('packing', fraction),
  });
  return { path, mimeType: 'application/zip' };
}
