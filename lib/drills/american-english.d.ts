declare module 'american-english' {
  const spelling: {
    hasUSDifference: (ukWord: string) => boolean;
    toUS: (ukWord: string) => string;
  };
  export default spelling;
}
