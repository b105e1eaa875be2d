<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F4F6F5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1513" media="(prefers-color-scheme: dark)" />
    <title>Shift Attendance</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="../src/entries/browser.ts"></script>
  </body>
</html>
