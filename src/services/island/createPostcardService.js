export function createPostcardService() {
  return {};
}
