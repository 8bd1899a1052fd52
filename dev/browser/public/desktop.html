<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wordloupe</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/desktop.css" />
  </head>
  <body>
    <iframe title="Phone" src="/"></iframe>
    <aside id="panel" aria-label="Preview controls">Loading…</aside>
  </body>
</html>
