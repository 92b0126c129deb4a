<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#FFF9F0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D0D0F" media="(prefers-color-scheme: dark)" />
    <title>Wildmark</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        /* A pan that runs off the map must not reload the page or go back. */
        overscroll-behavior: none;
      }
      body {
        background: #fff9f0;
        color: #2e2118;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d0d0f;
          color: #f4f1ec;
        }
      }
      #root {
        display: flex;
      }
      /* A sheet takes the focus only to pass it on to its controls. */
      [role='dialog'] {
        outline: none;
      }
      /* The splash, until the app's code has loaded. */
      #root:empty {
        background: url('/icon-192.png') center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Wildmark needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
