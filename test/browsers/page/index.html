<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Shift Attendance</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./entry.ts"></script>
  </body>
</html>
