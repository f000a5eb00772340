/* Sizes are in px, because rem would follow the host page's root font size. */
:host {
  display: block;
}

.widget {
  /* Stops what the host page would otherwise pass on by inheritance. */
  all: initial;

  /* The venue's colours replace these. */
  --primary: #0073e6;
  --onPrimary: #fff;
  --primaryText: #0069d2;
  --primaryContainer: #e0eefc;
  --accent: #ffa500;
  --onAccent: #0c0c1b;
  --accentText: #ab5c00;
  --accentContainer: #fff4e6;

  --textHeading: #0f172a;
  --textPrimary: #424242;
  --textSecondary: #5d6c82;
  --success: #027a3a;
  --successContainer: #e8f8ef;
  --warning: #ad5b14;
  --warningContainer: #fff4e6;
  --errorText: #b91c1c;
  --errorContainer: #fee2e2;
  --divider: #e3e3e5;
  --inputBorder: #94949c;
  --inputFill: #f8fafc;
  --track: #edeff3;
  --surface: #fff;
  --cardShadow: 0 2px 8px rgb(15 23 42 / 10%);
  --floatingShadow: 0 4px 20px rgb(15 23 42 / 22%);

  container-type: inline-size;
  display: block;
  box-sizing: border-box;
  max-width: 860px;
  margin: 0 auto;
  padding: 16px 14px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--cardShadow);
  color: var(--textPrimary);
  color-scheme: light;
  font:
    15px/1.4 Inter,
    -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

@media (min-width: 700px) {
  .widget {
    padding: 28px;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

button,
input {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
  touch-action: manipulation;
}

button:disabled,
[aria-disabled='true'] {
  cursor: default;
}

button:enabled:active,
.button:active {
  opacity: 0.75;
}

:focus-visible {
  outline: 3px solid var(--primaryText);
  outline-offset: 2px;
}

a {
  color: var(--primaryText);
}

h2,
h3,
strong {
  color: var(--textHeading);
}

h2 {
  font-size: 22px;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.3px;
  scroll-margin: 120px;
}

h2:focus-visible {
  outline: none;
}

h3 {
  font-size: 17px;
}

h3::first-letter,
.sentence::first-letter {
  text-transform: uppercase;
}

hr {
  margin: 10px 0;
  border: 0;
  border-top: 1px solid var(--divider);
}
