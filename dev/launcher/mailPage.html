<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Evermet sign-in codes</title>
    <style>
      body {
        max-width: 560px;
        margin: 48px auto;
        padding: 0 16px;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      table {
        width: 100%;
        border-collapse: collapse;
      }
      th,
      td {
        padding: 10px 12px 10px 0;
        border-bottom: 1px solid #8884;
        text-align: left;
      }
      td:first-child {
        overflow-wrap: anywhere;
      }
      td:nth-child(2) {
        font:
          700 22px ui-monospace,
          monospace;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Sign-in codes</h1>
      <p>No mail leaves this computer. Each code appears here as it is sent, newest first.</p>
      <table>
        <thead>
          <tr>
            <th>Address</th>
            <th>Code</th>
            <th>Sent</th>
          </tr>
        </thead>
        <tbody aria-live="polite"></tbody>
      </table>
    </main>
    <script>
      const rows = document.querySelector("tbody");
      new EventSource("/codes").onmessage = ({ data }) => {
        rows.replaceChildren();
        for (const { email, code, at } of JSON.parse(data)) {
          const row = rows.insertRow();
          for (const text of [email, code, new Date(at).toLocaleTimeString()]) {
            row.insertCell().textContent = text;
          }
        }
      };
    </script>
  </body>
</html>
