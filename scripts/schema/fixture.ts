import { createApi, readData, requireValue, startRound, type Api } from '../support/api';
import {
  getClubId,
  getDateFromToday,
  getMembershipId,
  getToken,
  getUpcomingSessionId,
} from '../support/dataset';

/** The dataset's members 0 to 19 attend the upcoming session, and the others have not replied. */
const CLAIMANT_INDEX = 20;
const APPLICANT_INDEX = 39;

export const SESSION_SETTINGS = {
  startTime: '19:00',
  endTime: '21:00',
  courtCount: 3,
  capacity: 20,
  fee: 600,
  visitorFee: 800,
  targetPoints: 21,
};

interface Game {
  id: string;
  membershipIds: string[];
}

interface Person {
  token: string;
  membershipId: string;
}

/** A public PRO club that holds one of each thing that a route can name. */
export interface Fixture {
  clubId: string;
  inviteCode: string;
  sessionId: string;
  templateId: string;
  owner: Person;
  attendeeIds: string[];
  nameOnlyId: string;
  /** A member who has claimed `nameOnlyId`. */
  claimant: Person;
  /** A user of the next club, with a pending application to the session. */
  applicant: Person;
  liveGame: Game;
  restingId: string;
  plannedRound: { id: string; games: Game[] };
}

/** Builds the fixture in the dataset's club `clubIndex`. The dataset must have the next club too. */
export async function createFixture(origin: string, clubIndex: number): Promise<Fixture> {
  const getPerson = (memberIndex: number): Person => ({
    token: getToken(clubIndex, memberIndex),
    membershipId: getMembershipId(clubIndex, memberIndex),
  });
  const [owner, claimant] = [getPerson(0), getPerson(CLAIMANT_INDEX)];
  const api = createApi(origin, owner.token);
  const clubId = getClubId(clubIndex);
  const sessionId = getUpcomingSessionId(clubIndex);
  const params = { path: { clubId } };

  await grantPro(origin, owner.token);
  await api.PATCH('/api/v1/me', { body: { proClubId: clubId } });
  const { inviteCode } = await readData(
    api.PATCH('/api/v1/clubs/{clubId}', { params, body: { isPublic: true } }),
  );
  const { id: nameOnlyId } = await readData(
    api.POST('/api/v1/clubs/{clubId}/members', { params, body: { displayName: '彩花' } }),
  );
  await createApi(origin, claimant.token).POST('/api/v1/clubs/{clubId}/claims', {
    params,
    body: { claimedId: nameOnlyId },
  });

  const attendeeIds = Array.from({ length: CLAIMANT_INDEX }, (_, index) =>
    getMembershipId(clubIndex, index),
  );
  const liveGames = await startRound(api, sessionId);
  const playingIds = liveGames.flatMap((game) => game.membershipIds);
  return {
    clubId,
    inviteCode,
    sessionId,
    templateId: await createTemplate(api, clubId),
    owner,
    attendeeIds,
    nameOnlyId,
    claimant,
    applicant: await addApplicant(origin, getToken(clubIndex + 1, APPLICANT_INDEX), sessionId),
    liveGame: requireValue(liveGames[0]),
    restingId: requireValue(attendeeIds.find((id) => !playingIds.includes(id))),
    plannedRound: await readData(
      api.POST('/api/v1/sessions/{sessionId}/rounds', {
        params: { path: { sessionId } },
        body: {},
      }),
    ),
  };
}

async function grantPro(origin: string, email: string): Promise<void> {
  const response = await fetch(`${origin}/dev/entitlement`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, expiresAt: `${getDateFromToday(30)}T00:00:00Z` }),
  });
  if (!response.ok) throw new Error(`PUT /dev/entitlement answered ${response.status}`);
}

async function createTemplate(api: Api, clubId: string): Promise<string> {
  const settings = { ...SESSION_SETTINGS, venue: '中央体育館' };
  const template = await readData(
    api.POST('/api/v1/clubs/{clubId}/templates', {
      params: { path: { clubId } },
      body: { name: '日曜の夜', settings },
    }),
  );
  return template.id;
}

async function addApplicant(origin: string, token: string, sessionId: string): Promise<Person> {
  const { membershipId } = await readData(
    createApi(origin, token).POST('/api/v1/sessions/{sessionId}/applications', {
      params: { path: { sessionId } },
      body: {},
    }),
  );
  return { token, membershipId };
}
