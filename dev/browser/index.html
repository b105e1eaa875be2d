<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shift Attendance</title>
    <link rel="icon" href="/icon.svg" />
  </head>
  <body>
    <div id="root"></div>
    <div id="panel"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
