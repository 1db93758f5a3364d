<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #191e27;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      button {
        text-align: start;
      }
      :focus-visible {
        outline: 2px solid #66a3ff;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
