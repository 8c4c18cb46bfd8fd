<!doctype html>
<html lang="en">
  <title>Tideleaf</title>
  <p>Returning to Tideleaf…</p>
</html>
