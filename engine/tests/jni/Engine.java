package app.lanterm.engine;

import java.util.List;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.TimeUnit;
import java.util.function.Consumer;
import java.util.stream.IntStream;

/** Calls the JNI entry from a desktop JVM, under the name of the Android class that declares it. */
public class Engine {
  static native void call(String request, Consumer<String> reply);

  public static void main(String[] arguments) {
    // The engine's threads never end, so the JVM has to be told to.
    Thread.currentThread().setUncaughtExceptionHandler((thread, failure) -> {
      failure.printStackTrace();
      System.exit(1);
    });
    System.loadLibrary("lanterm_engine");
    anEmojiSurvivesBothWays();
    aConsumerThatThrowsDoesNotStopTheEngine();
    eachOfManyCallsGetsItsOwnAnswer();
    System.out.println("The JNI entry works.");
    System.exit(0);
  }

  static void anEmojiSurvivesBothWays() {
    expectQuoted("🚀 Küche", pingNonAddress("🚀 Küche"));
  }

  static void aConsumerThatThrowsDoesNotStopTheEngine() {
    call("{\"op\":\"keyGenerate\"}", response -> { throw new IllegalStateException(); });

    expectQuoted("next", pingNonAddress("next"));
  }

  static void eachOfManyCallsGetsItsOwnAnswer() {
    List<CompletableFuture<String>> responses =
        IntStream.range(0, 10_000).mapToObj(n -> pingNonAddress("call " + n)).toList();

    for (int n = 0; n < responses.size(); n++) {
      expectQuoted("call " + n, responses.get(n));
    }
  }

  /** The engine refuses this without opening a socket, and quotes the text. */
  static CompletableFuture<String> pingNonAddress(String text) {
    CompletableFuture<String> response = new CompletableFuture<>();
    call("{\"op\":\"icmpPing\",\"ip\":\"" + text + "\",\"timeoutMs\":1}", response::complete);
    return response.orTimeout(60, TimeUnit.SECONDS);
  }

  static void expectQuoted(String text, CompletableFuture<String> response) {
    if (!response.join().contains("\"" + text + " is not an IP address.\"")) {
      throw new AssertionError(response.join());
    }
  }
}
