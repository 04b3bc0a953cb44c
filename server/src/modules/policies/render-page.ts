import type { Policies, Policy } from './schemas.js';

const STYLES = `
  :root { color-scheme: light dark; --page: #f8fafc; --text: #0f172a; --muted: #475569; --line: #e2e8f0; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0f172a; --text: #f8fafc; --muted: #cbd5e1; --line: #334155; }
  }
  body { max-width: 40rem; margin: 0 auto; padding: 1.5rem 1.25rem 3rem; background: var(--page);
    color: var(--text); font: 1rem/1.6 Inter, system-ui, sans-serif; }
  header { padding-bottom: 1rem; border-bottom: 1px solid var(--line); font-size: 1.125rem; font-weight: 600; }
  h1 { margin: 2rem 0 0.5rem; font-size: 1.875rem; line-height: 1.3; }
  h2 { margin: 2rem 0 0.25rem; font-size: 1.125rem; }
  p { margin: 0 0 0.75rem; color: var(--muted); }
  a { color: var(--text); overflow-wrap: anywhere; }
  nav { display: flex; flex-wrap: wrap; gap: 0 1.5rem; margin-top: 2rem; border-top: 1px solid var(--line); }
  nav a { padding: 0.75rem 0; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderElement(tag: string, text: string): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`;
}

function renderLink(address: string, text: string): string {
  return `<a href="${escapeHtml(address)}">${escapeHtml(text)}</a>`;
}

export function renderPolicyPage(policy: Policy, { policies, supportEmail }: Policies): string {
  const sections = policy.sections.flatMap(({ heading, paragraphs }) => [
    renderElement('h2', heading),
    ...paragraphs.map((paragraph) => renderElement('p', paragraph)),
  ]);
  const support = supportEmail
    ? `<h2>Contact support</h2><p>${renderLink(`mailto:${supportEmail}`, supportEmail)}</p>`
    : '';
  const otherPolicies = policies.filter(({ id }) => id !== policy.id);

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderElement('title', `${policy.title} · Drillside`)}
<style>${STYLES}</style>
</head>
<body>
<header>Drillside</header>
<main>
${renderElement('h1', policy.title)}
${renderElement('p', policy.introduction)}
${sections.join('\n')}
${support}
</main>
<nav>${otherPolicies.map(({ id, title }) => renderLink(id, title)).join('')}</nav>
</body>
</html>`;
}
