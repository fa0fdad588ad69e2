import { create as createQrCode } from 'qrcode';
import { t } from '../../i18n';
import { html } from '../../utils/html';
import { getRoleLabel } from './accountOptions';

const QUIET_ZONE_MODULES = 4;
const LONG_NAME_LENGTH = 28;

// The size of a bank card, which fits standard badge holders.
const STYLE = html`<style>
  .badges {
    font-size: 0;
  }
  .badge {
    display: inline-flex;
    vertical-align: top;
    align-items: center;
    box-sizing: border-box;
    width: 85.6mm;
    height: 54mm;
    padding: 4mm 1mm 4mm 5mm;
    border: 0.2mm dashed #768394;
    overflow: hidden;
    break-inside: avoid;
    font-size: 10pt;
  }
  .badge svg {
    flex: none;
    width: 36mm;
    height: 36mm;
  }
  .badge-text {
    flex: 1;
    min-width: 0;
    overflow-wrap: anywhere;
  }
  .badge-event {
    font-size: 8pt;
    text-transform: uppercase;
    letter-spacing: 0.04em;
  }
  .badge-name {
    margin: 2mm 0;
    font-size: 15pt;
    line-height: 1.15;
    font-weight: bold;
  }
  .badge-name.long {
    font-size: 10pt;
  }
  .badge-code {
    margin-top: 2mm;
    font-family: monospace;
    font-size: 11pt;
  }
</style>`;

/** Draws each row of modules as horizontal strokes, which keeps a sheet of thousands small. */
function renderQrCode(text) {
  const { size, data } = createQrCode(text).modules;
  const strokes = Array.from({ length: size }, (_, rowIndex) => {
    const modules = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
    return Array.from(
      modules.matchAll(/1+/g),
      (run) => `M${run.index} ${rowIndex}.5h${run[0].length}`,
    );
  });
  const side = size + 2 * QUIET_ZONE_MODULES;
  const viewBox = [-QUIET_ZONE_MODULES, -QUIET_ZONE_MODULES, side, side].join(' ');
  return html`<svg viewBox="${viewBox}" shape-rendering="crispEdges">
    <path stroke="#000" d="${strokes}" />
  </svg>`;
}

function renderBadge(eventName, person) {
  const nameClass = person.display_name.length > LONG_NAME_LENGTH ? 'long' : '';
  return html`<div class="badge">
    <div class="badge-text">
      <div class="badge-event">${eventName}</div>
      <div class="badge-name ${nameClass}">${person.display_name}</div>
      <div>${person.company_name}</div>
      <div>${getRoleLabel(person.app_role)}</div>
      <div class="badge-code">${person.badge_code}</div>
    </div>
    ${renderQrCode(person.badge_code)}
  </div>`;
}

/** Returns the print document of `people`, each a user with `badge_code` and `company_name`. */
export function createBadgeDocument(eventName, people) {
  const badges = people.map((person) => renderBadge(eventName, person));
  return {
    title: t('users.onboarding.badgeSheet', { name: eventName }),
    bodyHtml: html`${STYLE}
      <div class="badges">${badges}</div>`,
  };
}
