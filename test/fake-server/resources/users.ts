import { getCaller } from '../access';
import type { Handlers } from '../operations';
import { publishRow } from '../rows';

export const userHandlers: Handlers = {
  getCurrentUser: getCaller,

  updateProfile(call) {
    const user = { ...getCaller(call), ...call.body };
    const { id, displayName, organisation } = user;
    call.state.user.set(id, user);
    for (const member of call.state.member.values()) {
      if (member.userId === id)
        publishRow(call, 'member', { ...member, displayName, organisation });
    }
    return user;
  },
};
