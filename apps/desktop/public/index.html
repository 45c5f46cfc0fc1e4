<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Tableside</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/window.css" />
  </head>
  <body>
    <div id="root"></div>
    <dialog
      id="status"
      data-status="loading"
      aria-labelledby="status-title"
      aria-describedby="status-message"
      open
    >
      <div class="status-icon"><img src="/icon.svg" alt="" /></div>
      <h1 id="status-title"></h1>
      <p id="status-message"></p>
      <button id="status-action" type="button" hidden></button>
      <div class="status-progress" role="progressbar" aria-label="Loading Tableside"></div>
      <noscript><p>Turn on JavaScript in this browser to use Tableside.</p></noscript>
    </dialog>
  </body>
</html>
