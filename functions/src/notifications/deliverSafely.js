/** Runs `deliver`, and logs a failure without its message, which may quote an address. It never rejects. */
export async function deliverSafely(logger, description, deliver) {
  try {
    await deliver();
  } catch (error) {
    logger.error(`Delivery of ${description} failed`, { errorCode: error.code ?? error.name });
  }
}
