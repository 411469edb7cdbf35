<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hooktile preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <!-- The frame keeps the app's modals and window dimensions at phone size. -->
    <iframe class="phone" title="Hooktile" src="./app.html"></iframe>
    <aside id="panel"></aside>
  </body>
</html>
