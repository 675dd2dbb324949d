<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Evermet</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #dde2e8;
        color: #11181c;
        font:
          15px system-ui,
          sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
          color: #ecedee;
        }
      }
      /* The body is the phone. Its transform keeps dialogs, which are fixed, inside it. */
      body {
        max-width: 430px;
        margin: 0 auto;
        transform: scale(1);
        box-shadow: 0 0 0 1px #8884;
      }
      body.bright {
        box-shadow: 0 0 48px #6aaeff;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      /* On a phone, a covered screen keeps its size. With none, a list would draw every row. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* On a phone, a word that is wider than its row breaks, and a text box grows with its text. */
      :where([dir="auto"]) {
        min-width: 0;
      }
      textarea {
        field-sizing: content;
      }
      /* On a phone, the screen's scroller brings a box's error into view with the box. */
      input,
      textarea {
        scroll-margin-bottom: 80px;
      }
      /* A tap's place is counted from the window's edge, which a wide window puts left of the body. */
      body [data-testid="double-tap-shield"] {
        margin-left: calc((100% - 100vw) / 2);
      }
      body[data-announcement]::after {
        content: attr(data-announcement);
        position: fixed;
        inset: 8px 8px auto;
        z-index: 10000;
        padding: 12px 16px;
        border-radius: 12px;
        background: #11181c;
        color: #fff;
        overflow-wrap: anywhere;
        pointer-events: none;
      }
      #other-tab {
        position: fixed;
        inset: 40% 24px auto;
        line-height: 1.5;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <p id="other-tab" role="alert" hidden>
      This phone is already open in another tab. Close that tab to carry on here, or open the other
      address that <code>npm run dev</code> printed to get a second phone.
    </p>
  </body>
</html>
