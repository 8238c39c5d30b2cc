<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--muted));
        font-synthesis: none;
        touch-action: manipulation;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* See navigation/scene.tsx. */
      [aria-hidden='true'] .scene {
        content-visibility: hidden;
      }
    </style>
    <script>
      // Wakes the browser's storage while the app's code is still loading.
      indexedDB.databases();
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
