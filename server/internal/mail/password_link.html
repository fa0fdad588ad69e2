<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>{{.Subject}}</title>
  </head>
  <body
    style="
      margin: 0;
      padding: 24px 16px;
      background: #f3f6fa;
      color: #141b24;
      font:
        16px/24px Arial,
        sans-serif;
    "
  >
    <div
      style="
        max-width: 480px;
        margin: auto;
        padding: 24px;
        background: #ffffff;
        border: 1px solid #dde3ec;
        border-radius: 16px;
      "
    >
      <p style="margin: 0; color: #125eb0; font-size: 22px; font-weight: bold">Tentpole</p>
      <p>{{.Greeting}}</p>
      <p>{{.Introduction}}</p>
      <p>
        <a
          href="{{.URL}}"
          style="
            display: inline-block;
            padding: 14px 24px;
            background: #1976d2;
            color: #ffffff;
            border-radius: 14px;
            font-weight: bold;
            text-decoration: none;
          "
          >{{.Action}}</a
        >
      </p>
      <p style="margin-bottom: 0; color: #4e5a69; font-size: 13px; line-height: 18px">
        {{.Footnote}}
      </p>
    </div>
  </body>
</html>
