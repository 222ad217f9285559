const STORAGE_KEY = 'tokens';

export const tokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
  save: async tokens =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
