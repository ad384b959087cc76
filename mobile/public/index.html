<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#EAEAEA" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #eaeaea;
      }
      #root {
        display: flex;
      }
      /* Drawn inside the control, so that a card cannot clip it, with a white line that shows it on blue. */
      :focus-visible {
        outline: 2px solid #0066d6;
        outline-offset: -2px;
      }
      [aria-invalid='true']:focus-visible {
        outline-color: #c82e26;
      }
      :is(button, [role='radio'], [role='checkbox']):focus-visible {
        box-shadow: inset 0 0 0 4px #fff;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
