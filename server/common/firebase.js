import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

const app = initializeApp();

export const auth = getAuth(app);
export const db = getFirestore(app);
export const serverTime = () => FieldValue.serverTimestamp();

export const organisations = db.collection('organisations');
export const users = db.collection('users');
export const projects = db.collection('projects');

export const recordsOf = (projectId, kind) =>
  projects.doc(projectId).collection(kind);
export const membersOf = projectId => recordsOf(projectId, 'members');
export const membershipsOf = userId =>
  db.collectionGroup('members').where('userId', '==', userId);
