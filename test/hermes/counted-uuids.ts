let count = 0;

export const randomUUID = () => `00000000-0000-4000-8000-1${String(++count).padStart(11, '0')}`;
