main,
footer {
  max-width: 44rem;
  margin: auto;
  padding: 0 16px 24px;
}

h1 {
  font-size: 2.5rem;
}

h2 {
  margin: 32px 0 8px;
}

ol,
ul {
  padding-left: 24px;
}

li {
  margin-block: 8px;
}

footer {
  border-top: 1px solid var(--border);
  color: var(--text-secondary);
}

footer a {
  display: inline-block;
  margin-right: 16px;
  padding-block: 12px;
}
