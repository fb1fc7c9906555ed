<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <!-- A restricted Maps key needs the origin. The path, which can hold a token, is never sent. -->
    <meta name="referrer" content="strict-origin" />
    <title>Swardline</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Swardline needs JavaScript. Turn it on and reload this page.</noscript>
    <script type="module" src="/src/share/main.tsx"></script>
  </body>
</html>
