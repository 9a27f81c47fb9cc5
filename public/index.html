<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F2F2F7" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#000000" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // `npm run build:desktop` generates the worker. Plain HTTP has no `serviceWorker`.
      addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
    </script>
  </head>
  <body>
    <noscript>Gatefold needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
