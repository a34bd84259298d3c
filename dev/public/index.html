<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover"
    />
    <title>Digital Scorekeeper</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
        -webkit-user-select: none;
        user-select: none;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        touch-action: manipulation;
      }
      input,
      textarea {
        outline: none;
        -webkit-user-select: text;
        user-select: text;
      }
      #status,
      .share-sheet {
        font: 16px/1.4 system-ui;
      }
      #status {
        position: fixed;
        margin: 24px;
      }
      .share-sheet {
        color-scheme: light dark;
        box-sizing: border-box;
        width: 420px;
        padding: 16px;
        border: 0;
        border-radius: 20px;
        background: Canvas;
        color: CanvasText;
        overflow-wrap: anywhere;
      }
      .share-sheet::backdrop {
        background: rgb(0 0 0 / 50%);
      }
      .share-sheet img,
      .share-sheet pre {
        display: block;
        width: 100%;
        max-height: 55vh;
        margin: 12px 0;
        object-fit: contain;
      }
      .share-sheet pre {
        overflow: auto;
        font-size: 12px;
      }
      .share-sheet a,
      .share-sheet button {
        width: 50%;
        padding: 12px 0;
        display: inline-block;
        border: 0;
        background: none;
        color: inherit;
        font: inherit;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
