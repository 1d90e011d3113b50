import { getThread, listPosts, type Thread } from '@flipwright/core/api/community';
import { refresh, remember } from '@/api/queries';

export async function showThread(thread: Thread): Promise<void> {
  await remember(getThread, { id: thread.post.id }, thread);
  void refresh(listPosts);
}
