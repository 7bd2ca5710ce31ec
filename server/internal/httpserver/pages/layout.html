{{define "header" -}}
<!doctype html>
<html lang="bn">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.}} · Moyna</title>
<style>
  :root { color-scheme: light dark; --page: #f7f3ea; --card: #fffdf8; --text: #1c2b45; --accent: #a8452a; }
  @media (prefers-color-scheme: dark) { :root { --page: #101a2c; --card: #1b2942; --text: #f1ede3; --accent: #f0a184; } }
  body { margin: 0; background: var(--page); color: var(--text); font: 1.05rem/1.7 system-ui, "Noto Sans Bengali", sans-serif; }
  header { background: #1c2b45; color: #fffdf8; padding: 1rem; text-align: center; font-size: 1.3rem; font-weight: 700; }
  main, footer { max-width: 42rem; margin: auto; padding: 1rem; overflow-wrap: anywhere; }
  section { background: var(--card); border-radius: 1rem; padding: .5rem 1.25rem 1rem; margin-bottom: 1rem; }
  h1 { font-size: 1.5rem; } h2 { font-size: 1.1rem; margin-bottom: 0; }
  a, [role="alert"] { color: var(--accent); }
  label { display: block; margin-top: 1rem; font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; min-height: 3rem; padding: .5rem .75rem; border-radius: .75rem; font: inherit; }
  input { border: 1px solid currentColor; background: none; color: inherit; }
  button { margin-top: 1rem; border: 0; background: #a8452a; color: #fff; font-weight: 700; cursor: pointer; }
  footer a { display: inline-block; padding: .5rem 1rem .5rem 0; }
</style>
</head>
<body>
<header>ময়না · Moyna</header>
<main>
{{- end}}

{{define "footer" -}}
</main>
<footer>
  <a href="/privacy">গোপনীয়তা · Privacy</a>
  <a href="/terms">শর্তাবলি · Terms</a>
  <a href="/delete-account">অ্যাকাউন্ট মুছুন · Delete account</a>
  <p>{{.OperatorName}} · <a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a></p>
</footer>
</body>
</html>
{{- end}}
