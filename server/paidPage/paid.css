body {
  background: #17110b;
  color: #fbf1e1;
  font:
    1rem/1.4 ui-rounded,
    system-ui,
    sans-serif;
  margin: 0 auto;
  max-width: 28rem;
  padding: 1rem;
}

section {
  background: #241b12;
  border-radius: 1.5rem;
  padding: 1rem 1rem 1px;
}

h2 {
  font-size: 1rem;
  margin-top: 0;
}

p {
  color: #c4af93;
}

code {
  color: #ffbe5c;
  font-size: 1.25rem;
  -webkit-user-select: all;
  user-select: all;
}

button {
  background: #33271a;
  border: 0;
  border-radius: 1.5rem;
  color: inherit;
  font: inherit;
  font-weight: 600;
  padding: 0.8rem 1rem;
  width: 100%;
}

button:active {
  opacity: 0.6;
}

#problem {
  color: #ff9685;
}
