<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <title>Homeroll preview</title>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash-screen"></div>
    <div id="status-bar" aria-hidden="true"></div>
    <div id="home-indicator"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
