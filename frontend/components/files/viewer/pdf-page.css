.pdf-page {
  position: absolute;
  overflow: hidden;
  background: white;
  box-shadow: 0 1px 3px rgb(15 23 42 / 0.2);
}
.pdf-page canvas {
  display: block;
  width: 100%;
  height: 100%;
}

/* pdf.js places each word through these variables. */
.pdf-text {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  --min-font-size: 1;
  position: absolute;
  inset: 0;
  line-height: 1;
  transform-origin: 0 0;
  text-size-adjust: none;
  forced-color-adjust: none;
}
.pdf-text :is(span, br) {
  position: absolute;
  color: transparent;
  white-space: pre;
  cursor: text;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height, 0));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size)));
  transform-origin: 0 0;
}
.pdf-text span::selection {
  background: rgb(37 99 235 / 0.25);
}
.pdf-text[data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}
.pdf-text[data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}
.pdf-text[data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}

/* pdf.js measures words on a canvas that it appends to the page. */
.hiddenCanvasElement {
  display: none;
}
