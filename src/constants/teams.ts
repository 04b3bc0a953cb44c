import type { Sport, Team } from '@/contracts/api.gen';

export const SPORTS: readonly Sport[] = ['hockey', 'lacrosse', 'soccer', 'basketball'];

export const SPORT_LABELS: Record<Sport, string> = {
  hockey: 'Hockey',
  lacrosse: 'Lacrosse',
  soccer: 'Soccer',
  basketball: 'Basketball',
};

export const LEVELS: readonly Team['level'][] = [
  'youth',
  'high_school',
  'club',
  'junior',
  'college',
];

export const LEVEL_LABELS: Record<Team['level'], string> = {
  youth: 'Youth',
  high_school: 'High school',
  club: 'Club',
  junior: 'Junior',
  college: 'College',
};

export const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: LEVEL_LABELS[value] }));

export const TEAM_ROLE_LABELS: Record<Team['role'], string> = {
  owner: 'Owner',
  staff: 'Staff',
  player: 'Player',
};

export const STAFF_ROLE_DESCRIPTION =
  'Staff edit the calendar and the team library, and see staff-only plans.';
