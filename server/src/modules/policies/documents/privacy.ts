import type { Policy } from '../schemas.js';

export const PRIVACY: Policy = {
  id: 'privacy',
  title: 'Your data',
  introduction:
    'Drillside stores what it needs to run your teams. It shows no advertising, has no trackers and does not sell your data.',
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        'Your account: e-mail address, display name, role, the public half of each passkey, and when you last used it. Your fingerprint or face never leaves your phone.',
        'Your teams: memberships, jersey numbers, events, replies to events, chat messages, how far you have read, and which clips you have watched.',
        'Your work: drills, systems, plans, clips and playlists with their earlier versions, and the videos and voiceovers you upload.',
        'Your safety choices: the people you block and the reports you send, with the text that you reported.',
        'To run the service: your phone’s notification token if you allow notifications, and technical logs of requests. Your network address is used to limit abuse.',
      ],
    },
    {
      heading: 'Who can see it',
      paragraphs: [
        'No other user sees your e-mail address. Teammates see your display name, role, jersey number and messages. Your coaches also see your replies to events and the clips you have watched.',
        'An item is private until you share it with a team’s staff, a whole team or Discover. Discover shows the item and your display name to every coach, and nothing about your teams.',
        'A full video that you upload is open only to you and, if you choose, your team’s coaches. Everyone else gets just the clips that you share, with location data removed.',
        'The people who operate this server can reach the stored data to keep the service running and to handle reports.',
      ],
    },
    {
      heading: 'What leaves our server',
      paragraphs: [
        'Notifications, which can include the text of a message, pass through Apple or Google on the way to your phone. If you subscribe to a team calendar, your calendar provider reads its events.',
        'Your phone keeps drafts, downloads and recently opened screens so that the app works without signal. Signing out clears them.',
      ],
    },
    {
      heading: 'Children',
      paragraphs: [
        'Players join with a code from their coach. A player account cannot publish or browse Discover, and there are no private messages. A parent or guardian can ask support to delete their child’s account.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        'Until you delete it or your account. “Delete your account” lists what goes and what stays.',
      ],
    },
  ],
};
