import { COLORS } from './brand.generated.js';

// The `html` tag escapes this text, so it must not contain quotes, `&`, `<` or `>`.
export const STYLESHEET = `
:root { color-scheme: dark; }
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 600px;
  margin: 0 auto;
  padding: 16px 20px 32px;
  background: ${COLORS.background};
  color: ${COLORS.textBody};
  font: 1rem/1.5 -apple-system, Roboto, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
a { color: ${COLORS.accentText}; }
h1, h2, dd, header { color: ${COLORS.text}; }
h1 { font-size: 1.75rem; font-weight: 800; line-height: 1.2; }
h2 { margin-top: 12px; font-size: 1.125rem; }
ul { display: grid; gap: 8px; padding-left: 20px; }
header { display: flex; align-items: center; gap: 8px; font-size: 1.25rem; font-weight: 800; }
main { display: flex; flex-direction: column; gap: 16px; margin: 24px 0 32px; }
footer { padding-top: 8px; border-top: 1px solid ${COLORS.border}; font-size: 0.875rem; }
nav { display: flex; flex-wrap: wrap; column-gap: 20px; }
nav a { padding: 12px 0; color: ${COLORS.muted}; text-decoration: none; }
nav a[aria-current=true] { color: ${COLORS.text}; font-weight: 700; }
dl { padding: 4px 16px 16px; border: 1px solid ${COLORS.border}; border-radius: 16px; background: ${COLORS.surface}; }
dt { margin-top: 12px; }
dt, .note { color: ${COLORS.muted}; font-size: 0.875rem; }
dd { font-weight: 600; }
.photo { width: 100%; height: auto; max-height: 45vh; border-radius: 16px; background: ${COLORS.surface}; object-fit: contain; }
.description { white-space: pre-line; }
.notice { padding: 12px 16px; border-radius: 12px; background: ${COLORS.warningSurface}; color: ${COLORS.warningText}; }
.button { position: sticky; bottom: 16px; padding: 14px 16px; border-radius: 12px; background: ${COLORS.accent}; color: ${COLORS.text}; font-weight: 700; text-align: center; text-decoration: none; }
.centred { text-align: center; }
.illustration { margin: 48px auto 8px; }
`;
