<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tableside Importer</title>
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./views.css" />
  </head>
  <body>
    <header>
      <img src="/icon/128.png" alt="" width="36" height="36" />
      <h1>Tableside</h1>
      <small>Importer</small>
    </header>
    <main></main>
    <footer><small>Saves to this computer. Nothing is sent anywhere.</small></footer>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
