function setFont(context, { font, size, letterSpacing = 0 }) {
  context.font = `${size}px "${font}"`;
  context.letterSpacing = `${letterSpacing}px`;
}

export function measureLabelText(context, text, style) {
  setFont(context, style);
  return context.measureText(text).width;
}

/** Draws a placement of layOutLabels. */
export function drawLabel(context, { lines, style, position, textBox }) {
  const { left, right, top, bottom } = textBox;
  const lineHeight = (bottom - top) / lines.length;
  setFont(context, style);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = style.color;
  context.lineWidth = 4;

  lines.forEach((line, index) => {
    const origin = [(left + right) / 2, top + (index + 0.5) * lineHeight];
    // The halo erases the boundary lines under the text.
    context.globalCompositeOperation = 'destination-out';
    context.strokeText(line, ...origin);
    context.globalCompositeOperation = 'source-over';
    context.fillText(line, ...origin);
  });

  if (!style.dotRadius) return;
  context.beginPath();
  context.arc(position.x, position.y, style.dotRadius, 0, 2 * Math.PI);
  context.fill();
}
