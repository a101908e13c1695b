export function respondWithCoachReply(): unknown {
  return { answer: 'This is a sample answer from the development stand-in.' };
}
