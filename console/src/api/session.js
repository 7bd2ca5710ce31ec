const SESSION_KEY = 'moyna:console:session';

export const readSession = () => JSON.parse(localStorage.getItem(SESSION_KEY));

export const writeSession = (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session));

export const removeSession = () => localStorage.removeItem(SESSION_KEY);
