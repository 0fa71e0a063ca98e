import type { Routes } from '../../http/routes';
import { html } from '../html';
import { sendPlainPage } from '../page';
import { card } from '../parts';

const SECTIONS = {
  'About staff': [
    'Your name, email address and roles, a hash of your password, and your Google account id if you sign in with Google.',
    'The changes, notes and photos that you add, the calls, texts and emails that you start, and when you sign in. Owners see your sign-ins.',
    'A hash of your network address, to slow down password guessing.',
  ],
  'About buyers': [
    'The name, phone number, email address, messages, trade-in and other details from an inquiry, and notes by staff.',
    'At the dealership, only staff who work leads can see them.',
  ],
  'Where it is kept': [
    "On this server, which your dealership or its provider runs, until it is erased. Earlier backups hold it for as long as the server's operator keeps them.",
    'The app keeps your sign-in, recent lists, drafts and unsent photos on your device.',
    'The camera is used only for vehicle photos and VIN barcodes. Photos are stored without their location.',
  ],
  'What is shared': [
    "If your dealership agrees to AI descriptions, Generate with AI sends a vehicle's specs, features, mileage and colors to an AI provider. The VIN and buyers' details are never sent.",
    "Invitations, codes and lead alerts go through a mail provider. An alert names the buyer and the vehicle, and leaves out the buyer's message.",
    'Google learns of a sign-in only when you choose Continue with Google.',
    "Owners can export their dealership's vehicles and leads.",
  ],
  'Erasing it': [
    'Buyers: ask the dealership. An owner can erase your details.',
    "Staff: ask an owner to remove you and to have the server's operator erase your account. The dealership's access log and past lead assignments keep your name, and the log your email address.",
  ],
};

/** The notice that the app and the store listings link to. */
export const privacyPage: Routes = async app => {
  app.get(
    '/privacy',
    { config: { access: 'public' }, schema: { hide: true } },
    (_request, reply) => {
      const cards = Object.entries(SECTIONS).map(([title, points]) =>
        card({
          title,
          body: html`<ul class="points">
            ${points.map(point => html`<li>${point}</li>`)}
          </ul>`,
        }),
      );
      return sendPlainPage(reply, {
        title: 'Privacy',
        lead: 'Lotlight stores what a dealership needs to run its lot and answer buyers. It has no ads, analytics or tracking.',
        body: html`${cards}`,
      });
    },
  );
};
