<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Thumbwar</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #14121a;
      }
      #root {
        display: flex;
      }
      noscript {
        color: #f2ede2;
      }
    </style>
  </head>
  <body>
    <noscript>Thumbwar needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
