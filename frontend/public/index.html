<!doctype html>
<html lang="da">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: var(--page);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      body :focus-visible {
        outline: 3px solid var(--side-active);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 3px var(--card);
      }
      body [tabindex='-1']:focus-visible {
        outline: none;
        box-shadow: none;
      }
      button {
        text-align: inherit;
      }
    </style>
  </head>
  <body>
    <noscript>Slå JavaScript til for at bruge appen. Turn on JavaScript to use the app.</noscript>
    <div id="root"></div>
  </body>
</html>
