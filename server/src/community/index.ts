import * as api from '@flipwright/core/api/community';
import type { Feature } from '../infra/feature';
import { route } from '../infra/http/route';
import { addComment, editComment } from './comments';
import { fillDemo } from './demo';
import { exportCommunity } from './export';
import { markHelpful } from './helpful';
import { getMembership, saveMembership, setBlocked } from './membership';
import { liftSuspension, moderateEntry } from './moderate';
import { createPost, deleteEntry, editPost } from './posts';
import { getThread, listPosts } from './read';
import { getModerationQueue, reportEntry } from './reports';

export const communityFeature: Feature = {
  routes: [
    route(api.getMembership, getMembership),
    route(api.saveMembership, saveMembership),
    route(api.listPosts, listPosts),
    route(api.getThread, getThread),
    route(api.createPost, createPost),
    route(api.editPost, editPost),
    route(api.addComment, addComment),
    route(api.editComment, editComment),
    route(api.deleteEntry, deleteEntry),
    route(api.markHelpful, markHelpful),
    route(api.reportEntry, reportEntry),
    route(api.setBlocked, setBlocked),
    route(api.getModerationQueue, getModerationQueue),
    route(api.moderateEntry, moderateEntry),
    route(api.liftSuspension, liftSuspension),
  ],
  exportData: exportCommunity,
  fillDemo,
};
