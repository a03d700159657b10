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
      #splash {
        position: fixed;
        inset: 0;
        box-sizing: border-box;
        max-width: 480px;
        margin: auto;
        padding: env(safe-area-inset-top) 16px;
        background: #14121a;
        color: #f2ede2;
        font:
          24px Fredoka_600SemiBold,
          system-ui;
      }
      #splash header {
        display: flex;
        align-items: center;
        gap: 8px;
        height: 60px;
      }
      #splash [role='progressbar'] {
        position: absolute;
        inset: 60px 0 0;
        width: 28px;
        height: 28px;
        margin: auto;
        border: 4px solid #d4af5633;
        border-top-color: #d4af56;
        border-radius: 50%;
        animation: spin 0.75s linear infinite;
      }
      @keyframes spin {
        to {
          transform: rotate(1turn);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- Shown until the first script has run, with the logo where the app's header draws it. -->
    <div id="splash">
      <header>
        <svg
          aria-hidden="true"
          width="39"
          height="28"
          viewBox="0 0 46.8 33.6"
          fill="none"
          stroke-width="2"
          stroke-linecap="round"
          stroke-linejoin="round"
        >
          <path
            stroke="#5fb3a3"
            d="M15 5.88 14 10h5.83a2 2 0 0 1 1.92 2.56l-2.33 8A2 2 0 0 1 17.5 22H4a2 2 0 0 1-2-2v-8a2 2 0 0 1 2-2h2.76a2 2 0 0 0 1.79-1.11L12 2a3.13 3.13 0 0 1 3 3.88M7 10v12"
          />
          <path
            stroke="#e0707b"
            transform="translate(22.8 9.6)"
            d="M9 18.12 10 14H4.17a2 2 0 0 1-1.92-2.56l2.33-8A2 2 0 0 1 6.5 2H20a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2h-2.76a2 2 0 0 0-1.79 1.11L12 22a3.13 3.13 0 0 1-3-3.88M17 14V2"
          />
        </svg>
        Thumbwar
      </header>
      <noscript>Thumbwar needs JavaScript.</noscript>
      <div role="progressbar" aria-label="Loading Thumbwar"></div>
    </div>
  </body>
</html>
