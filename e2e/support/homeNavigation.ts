import type { Phone } from './Phone';

const DEMO_PROJECT_NAME = 'Qingshan Expressway';

/** Opens a project from the project list, and waits until its history is on the phone. */
export async function openProject(phone: Phone, projectName = DEMO_PROJECT_NAME) {
  await phone.tapText(projectName);
  await phone.page.getByRole('tablist').waitFor();
  await phone.page
    .getByRole('button', { name: /^(Open the route|查看路线)/ })
    .waitFor({ timeout: 60_000 });
}

/** Taps a tile on Home, whose label also holds its badge count. */
export function openModule(phone: Phone, moduleName: string) {
  return phone.tapButton(new RegExp(`^${moduleName}[,，]`));
}

/** Taps the avatar on the project list, whose label starts with the user's initials. */
export function openProfile(phone: Phone) {
  return phone.tapButton(/(Profile|我的)$/);
}
