import type { Policy } from '../schemas.js';

export const DELETE_ACCOUNT: Policy = {
  id: 'delete-account',
  title: 'Delete your account',
  introduction: 'You can delete your Drillside account at any time. It cannot be undone.',
  sections: [
    {
      heading: 'In the app',
      paragraphs: [
        'Open Profile, choose Delete Account and type the confirmation. If you own a team that has other members, you first hand it to another coach or delete it.',
      ],
    },
    {
      heading: 'Without the app',
      paragraphs: [
        'Write to support from the e-mail address of your account. We reply to that address to confirm, then delete the account for you.',
      ],
    },
    {
      heading: 'What is deleted',
      paragraphs: [
        'Your e-mail address, name and passkeys, your memberships, teams in which you are the only member, and all your drills, systems, plans, clips, playlists and videos.',
      ],
    },
    {
      heading: 'What stays',
      paragraphs: [
        'Your chat messages stay in their teams, shown as “Deleted user”. You can delete them yourself beforehand.',
        'Copies that other coaches already hold stay theirs, with their video and voiceover, credited to “Deleted user”. So do your edits to their items, and events that you added to a team’s calendar.',
        'Reports stay on file, no longer linked to your account.',
      ],
    },
  ],
};
