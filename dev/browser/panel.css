#panel details {
  position: fixed;
  top: 38%;
  right: 0;
  box-sizing: border-box;
  border-radius: 8px 0 0 8px;
  background: #26213a;
  color: #f1eefb;
  font:
    13px/1.4 'Inter Variable',
    system-ui;
}
#panel details[open] {
  top: 0;
  bottom: 0;
  width: 250px;
  padding: 4px 14px 14px;
  border-radius: 0;
  overflow-y: auto;
}
#panel summary {
  padding: 10px 0;
  font-weight: 600;
  cursor: pointer;
}
#panel details:not([open]) summary {
  writing-mode: vertical-rl;
}
#panel h2 {
  margin: 14px 0 6px;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
#panel p {
  margin: 0 0 8px;
}
#panel small {
  display: block;
  color: #cfc8e8;
}
#panel button,
.stand-in-camera button {
  margin-bottom: 4px;
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: #383152;
  color: #f1eefb;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
#panel button {
  width: 100%;
}
#panel [role='group'] {
  display: flex;
  gap: 4px;
}
/* Above the frame that the app draws over the camera's picture. */
.stand-in-camera button {
  z-index: 1;
}
#panel button[aria-pressed='true'],
.stand-in-camera button {
  background: #5a45b8;
}
.stand-in-camera {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #26213a;
  font:
    600 15px/2.2 'Inter Variable',
    system-ui;
}
@media (min-width: 1200px) {
  body:has(#panel details[open]) #root {
    margin-right: 250px;
  }
}
