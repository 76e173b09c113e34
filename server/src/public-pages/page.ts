import type { Branch } from '@dental/core/api/branch';
import { element } from '@dental/core/html';
import { leftToRight, nameIn, type Language } from '@dental/core/language';
import { publicPagePath, type PublicPage } from '@dental/core/public-pages';
import { TEXTS } from './texts';

const STYLE = `
  body { margin: 0; font: 16px/1.7 system-ui, sans-serif; color: #333 }
  header { background: #e7ecec }
  nav, main { max-width: 600px; margin: auto; padding: 0 20px }
  nav { display: flex; justify-content: space-between }
  main { padding-bottom: 40px; overflow-wrap: anywhere }
  h1 { font-size: 24px }
  h2 { margin: 24px 0 4px; font-size: 18px; color: #126363 }
  ul { margin: 0; padding-inline-start: 20px }
  li, p { margin: 6px 0 }
  a { display: inline-block; padding: 12px 0; min-width: 44px; color: #126363; font-weight: bold }`;

function section([heading, points]: [string, string[]]): string {
  return `${element('h2', heading)}<ul>${points.map((point) => element('li', point)).join('')}</ul>`;
}

/** Plain HTML, which a store's checker can read without running a script. */
export function renderPage(page: PublicPage, language: Language, branch: Branch): string {
  const texts = TEXTS[language];
  const { title, sections } = texts[page];
  const otherLanguage = language === 'ar' ? 'en' : 'ar';
  const otherPage = page === 'privacy' ? 'delete-account' : 'privacy';
  const contact = [
    nameIn(language, branch),
    language === 'ar' ? branch.addressAr : branch.addressEn,
    branch.phone && leftToRight(branch.phone),
  ];
  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="/app/favicon.ico">
${element('title', `${title} | ${texts.appName}`)}
<style>${STYLE}</style>
<header><nav>
  <a href="/app/">${texts.appName}</a>
  <a href="${publicPagePath(page, otherLanguage)}" lang="${otherLanguage}">${TEXTS[otherLanguage].languageName}</a>
</nav></header>
<main>
  ${element('h1', title)}
  ${Object.entries(sections).map(section).join('\n')}
  <p><a href="/app/profile">${texts.openProfile}</a></p>
  ${element('h2', texts.contact)}
  ${contact
    .filter(Boolean)
    .map((line) => element('p', line))
    .join('')}
  <p><a href="${publicPagePath(otherPage, language)}">${texts[otherPage].title}</a></p>
</main>
</html>`;
}
