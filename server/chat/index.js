import { messageSchema, readSchema } from '../../domain/chat/index.js';
import { startDelivery } from './delivery.js';
import { messageRoutes } from './messageRoutes.js';
import { createReadHandler } from './readPositions.js';
import { createRoomQueue } from './roomQueue.js';
import { roomRoutes } from './roomRoutes.js';
import { followDepartmentChange, followUserChange } from './departmentRooms.js';
import { createSendHandler } from './sending.js';
import { uploadRoutes } from './uploadRoutes.js';
import { deleteUnattachedUploads } from './uploads.js';
import { escalateUrgentMessages } from './urgentMails.js';

export const createChatArea = services => {
  const createContext = () => ({ ...services, db: services.database, now: services.clock.now() });
  const queue = createRoomQueue();
  const delivery = startDelivery({ db: services.database, live: services.live }, queue);

  return {
    routes: [...roomRoutes, ...messageRoutes, ...uploadRoutes],
    socketEvents: [
      {
        type: 'message.send',
        permission: 'chat.use',
        schema: messageSchema,
        handler: createSendHandler({ createContext, queue, delivery }),
      },
      {
        type: 'read',
        permission: 'chat.use',
        schema: readSchema,
        handler: createReadHandler({ createContext, queue }),
      },
    ],
    tasks: { escalateUrgentMessages, deleteUnattachedUploads },
    schedules: [
      { task: 'escalateUrgentMessages', match: '* * * * *' },
      { task: 'deleteUnattachedUploads', match: '43 * * * *' },
    ],
    hooks: {
      onUserChange: followUserChange,
      onDepartmentChange: followDepartmentChange,
      onClose: queue.waitUntilIdle,
    },
  };
};
