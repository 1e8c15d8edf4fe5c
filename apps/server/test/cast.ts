import { randomUUID } from "node:crypto";
import { api, type CompanyType, type Role } from "@larder/contract";
import { io } from "socket.io-client";
import { createClient } from "./client";

export const companyDetails = { vatNumber: "IT01234567890", address: "Via Roma 1, Milano", phone: "+390212345678" };

/** Makes people in named roles through the real API of the server at `url`. */
export function createCast(url: string, readCode: (email: string) => Promise<string>) {
  const stranger = createClient(url);
  const sockets = [];

  /** Connects a socket, and records what it hears as `[event, payload]`. */
  async function listen(token: string) {
    const socket = io(url, { auth: { token }, transports: ["websocket"], reconnection: false, forceNew: true });
    sockets.push(socket);
    const events = [];
    socket.onAny((event, payload) => events.push([event, payload]));
    await new Promise((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));
    const heard = (name: string) => events.filter(([event]) => event === name).map(([, payload]) => payload);
    return { socket, events, heard };
  }

  async function signIn(email = `${randomUUID().slice(0, 8)}@example.com`) {
    await stranger.call(api.startSignIn, { body: { email } });
    const { token, user } = await stranger.call(api.verifyCode, { body: { email, code: await readCode(email) } });
    return { ...createClient(url, token), token, user, email, userId: user.id, listen: () => listen(token) };
  }

  function actingFor(person: Awaited<ReturnType<typeof signIn>>, company) {
    return { ...person, ...createClient(url, person.token, company.id), company, companyId: company.id as string };
  }

  async function owner(type: CompanyType, name: string, email?: string) {
    const person = await signIn(email);
    return actingFor(person, await person.call(api.createCompany, { body: { ...companyDetails, type, name } }));
  }

  /** A new member of the inviter's company. */
  async function colleague(inviter: ReturnType<typeof actingFor>, role: Role, email?: string) {
    const person = await signIn(email);
    await inviter.call(api.invite, { body: { email: person.email, role } });
    const [{ token }] = await person.all(api.listOwnInvitations);
    const membership = await person.call(api.acceptInvitation, { params: { token } });
    return { ...actingFor(person, inviter.company), membershipId: membership.id };
  }

  return {
    stranger,
    signIn,
    actingFor,
    colleague,
    customer: (name = "Trattoria Sole", email?: string) => owner("customer", name, email),
    supplier: (name = "Alpine Dairy", email?: string) => owner("supplier", name, email),
    closeSockets: () => sockets.forEach((socket) => socket.close()),
  };
}
