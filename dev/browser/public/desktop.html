<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wordloupe</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/desktop.css" />
  </head>
  <body>
    <main><iframe title="Phone" src="/"></iframe></main>
    <aside aria-label="Preview controls">
      <h1>Wordloupe preview</h1>
      <p>
        These controls stand in for the phone. Drag to swipe, and press Escape
        to go back.
      </p>
      <div id="panel"></div>
    </aside>
  </body>
</html>
