import type { Policy } from '../schemas.js';

export const COMMUNITY_RULES: Policy = {
  id: 'community-rules',
  title: 'Community rules',
  introduction:
    'Children use Drillside. Only post what you would say or show in front of the whole team and their parents. By using Drillside you agree to these rules.',
  sections: [
    {
      heading: 'Keep children safe',
      paragraphs: [
        'Anything that sexualises, exploits or endangers a child is forbidden. We remove it, suspend the account and may report it to the authorities.',
        'Never ask a player for private contact details or pictures. If someone is in danger now, call your local emergency number first.',
      ],
    },
    {
      heading: 'Treat people well',
      paragraphs: [
        'No bullying, threats, hate or sexual content. Talk about the play, not the person. Never post a clip to embarrass a player, an opponent or an official.',
      ],
    },
    {
      heading: 'Ask before you publish video',
      paragraphs: [
        'Every coach on Drillside can watch and save what you publish to Discover. Publish video only when everyone in it, or their parent or guardian, has agreed.',
        'Leave players’ names, schools and addresses out of titles, notes, drawings and voiceovers.',
      ],
    },
    {
      heading: 'Share your own work',
      paragraphs: [
        'Publish only what you made or have permission to share. No broadcast footage, paid course material, advertising or spam.',
        'Other coaches may save and adapt what you publish. Their copies stay when you unpublish.',
      ],
    },
    {
      heading: 'Report and block',
      paragraphs: [
        'Choose Report on an item or a message. It disappears for you at once and goes to our support team. A reported message is also flagged to the team’s coaches. Nobody in the app is told who reported it.',
        'Blocking someone hides their messages and published items from you. They are not told, and you can unblock them in Profile.',
      ],
    },
    {
      heading: 'When rules are broken',
      paragraphs: [
        'We can take content down and suspend accounts. If you think we got it wrong, contact support.',
      ],
    },
  ],
};
