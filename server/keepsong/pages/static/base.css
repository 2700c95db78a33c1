@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 200 800;
  font-display: swap;
  src: url('BricolageGrotesque%5Bopsz,wdth,wght%5D.ttf');
}

:root {
  --surface: #1e1e1e;
  --border: #2a2a2a;
  --accent: #fc6c14;
  --accent-light: #fe954a;
  --accent-pale: #ffd5a9;
  --text: #fff;
  --heading: #fdf5e6;
  --text-secondary: #a5a5a5;
  --display-font: 'Bricolage Grotesque', system-ui, sans-serif;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
}

body {
  min-height: 100vh;
  margin: 0;
  background: #000 linear-gradient(to top right, #000 20%, #33191b 40%, #33170d 55%, #000 75%) fixed;
  color: var(--text);
  font: 1rem/1.55 var(--display-font);
  overflow-wrap: anywhere;
}

h1,
h2,
.wordmark {
  color: var(--heading);
  font-family: var(--display-font);
  font-weight: 700;
  line-height: 1.15;
}

a {
  color: var(--accent-light);
}

:focus-visible {
  outline: 2px solid var(--accent-pale);
  outline-offset: 2px;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 16px;
  font-size: 1.25rem;
}
