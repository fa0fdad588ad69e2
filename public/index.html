<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#F3F6FA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1319" media="(prefers-color-scheme: dark)" />
    <title>Tentpole</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f3f6fa;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline-offset: -2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e1319;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tentpole needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
