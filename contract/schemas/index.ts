/** Every schema behind one import, so that the app loads zod once and only when a form is sent. */
export * from './accounts';
export * from './auth';
export * from './bookings';
export * from './check';
export * from './common';
export * from './contact';
export * from './documents';
export * from './events';
export * from './files';
export * from './home';
export * from './invoices';
export * from './people';
export * from './posts';
export * from './signatures';
