import { WebSocket } from 'ws';
import { UNAUTHORIZED_CLOSE_CODE } from '../../rules/errors.js';
import { findParticipant, isSessionOpen, listRemainingParticipants } from '../../rules/sessions.js';

const DEFAULT_DELAY_MS = 1400;
const RECONNECT_DELAY_MS = 2000;

/** Returns the frames that a demo player sends next in `session`, if any. */
function planFrames(session, { id, decideVerdict }, demoIds) {
  const people = listRemainingParticipants(session).filter(
    (participant) => !demoIds.has(participant.id),
  );
  if (session.state === 'lobby') {
    if (people.length === 0) return [{ type: 'leave' }];
    // Leaving and rejoining passes the host's role on, until a real user has it.
    return session.hostId === id ? [{ type: 'leave' }, { type: 'join', code: session.code }] : [];
  }
  const film = session.films.find((candidate) => !session.myVotes[candidate.id]);
  if (!film) return [];
  return [{ type: 'vote', sessionId: session.id, filmId: film.id, verdict: decideVerdict(film) }];
}

/**
 * Has demo people accept every invitation and vote at a human pace, through the real socket.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {{ token: string, decideVerdict: (film: object) => string }[]} options.players
 *   Leave out the accounts that a person signs in to.
 * @param {number} [options.delayMs] The mean pause before each action.
 * @returns {{ ready: Promise<unknown>, close: () => void }}
 */
export function startDemoPlayers({ serverUrl, players, delayMs = DEFAULT_DELAY_MS }) {
  const demoIds = new Set();
  const sockets = new Set();
  let isClosed = false;

  function scheduleAction(action, meanDelayMs = delayMs) {
    const runUnlessClosed = () => isClosed || action();
    return setTimeout(runUnlessClosed, meanDelayMs * (0.5 + Math.random())).unref();
  }

  async function fetchJson({ token }, path) {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await fetch(`${serverUrl}${path}`, { headers });
    if (!response.ok) throw new Error(`GET ${path} answered ${response.status} to a demo player.`);
    return response.json();
  }

  /** Keeps a socket open until the returned close() is called or its token is revoked. */
  function openSocket({ token }, { onOpen, onEvent }) {
    let socket;
    let shouldReconnect = true;

    function connectSocket() {
      socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`, ['bearer', token]);
      sockets.add(socket);
      socket.on('open', onOpen);
      socket.on('message', (data) => onEvent(JSON.parse(data)));
      socket.on('error', (error) => isClosed || console.warn(`Demo player: ${error.message}`));
      socket.on('close', (code) => {
        sockets.delete(socket);
        if (shouldReconnect && code !== UNAUTHORIZED_CLOSE_CODE) {
          scheduleAction(connectSocket, RECONNECT_DELAY_MS);
        }
      });
    }

    connectSocket();
    return {
      send: (frame) => socket.readyState === socket.OPEN && socket.send(JSON.stringify(frame)),
      close() {
        shouldReconnect = false;
        socket.close();
      },
    };
  }

  // A socket is in one room at a time, so each session gets its own.
  function playSession(player, code) {
    let session;
    let timer = null;
    let isRejoining = false;
    let lastVotedFilmId;

    function sendNextFrames() {
      timer = null;
      // Another participant's event can arrive first, and must not repeat an unconfirmed vote.
      if (lastVotedFilmId && !session.myVotes[lastVotedFilmId]) return;
      const frames = isSessionOpen(session) ? planFrames(session, player, demoIds) : [];
      isRejoining = frames.some((frame) => frame.type === 'join');
      lastVotedFilmId = frames.find((frame) => frame.type === 'vote')?.filmId;
      frames.forEach(socket.send);
    }

    function handleEvent(event) {
      if (event.type === 'error') {
        console.warn(`Demo player @${player.handle} stops playing: ${event.message}`);
        socket.close();
      }
      if (!event.session) return;
      session = { ...session, ...event.session };
      const isParticipant = Boolean(findParticipant(session, player.id));
      if (!isSessionOpen(session) || !(isParticipant || isRejoining)) socket.close();
      else if (isParticipant) timer ??= scheduleAction(sendNextFrames);
    }

    function handleOpen() {
      // The previous connection may have lost the last vote.
      lastVotedFilmId = undefined;
      socket.send({ type: 'join', code });
    }

    const socket = openSocket(player, { onOpen: handleOpen, onEvent: handleEvent });
  }

  async function identifyPlayer(player) {
    const { id, handle } = await fetchJson(player, '/me');
    demoIds.add(id);
    return { ...player, id, handle };
  }

  async function startPlayer(player) {
    function handleEvent({ type, invitation }) {
      if (type === 'sessionInvitation') scheduleAction(() => playSession(player, invitation.code));
    }

    await new Promise((onOpen) => openSocket(player, { onOpen, onEvent: handleEvent }));
    // The dev server restarts on every edit, possibly in the middle of a session.
    for (const path of ['/sessions?state=open', '/session-invitations']) {
      const { items } = await fetchJson(player, path);
      for (const { code } of items) scheduleAction(() => playSession(player, code));
    }
  }

  return {
    ready: Promise.all(players.map(identifyPlayer))
      .then((identified) => Promise.all(identified.map(startPlayer)))
      .catch((error) => isClosed || console.warn(`Demo players did not start: ${error.message}`)),

    close() {
      isClosed = true;
      sockets.forEach((socket) => socket.terminate());
    },
  };
}
