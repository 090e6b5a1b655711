<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Changeover preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Changeover" src="./app.html"></iframe>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script type="module" src="./panel/main.js"></script>
  </body>
</html>
