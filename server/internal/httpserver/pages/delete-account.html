{{template "header" "অ্যাকাউন্ট মুছুন · Delete your account"}}
<section>
  <h1>অ্যাকাউন্ট মুছুন · <span lang="en">Delete your account</span></h1>
  {{if eq .Step "done"}}
  <p role="status">এই ইমেইলে ময়নার আর কোনো অ্যাকাউন্ট নেই।<br><span lang="en">This email address no longer has a Moyna account.</span></p>
  {{else}}
  <p>আপনার অগ্রগতি, লিগের অবস্থান, শিক্ষকের সঙ্গে কথা ও শব্দের অনুরোধ চিরতরে মুছে যাবে। সাবস্ক্রিপশন থাকলে সেটি Google Play বা App Store থেকে আলাদাভাবে বাতিল করুন।</p>
  <p lang="en">Your progress, League rank, teacher chats and word requests are deleted for good. If you have a subscription, cancel it separately in Google Play or the App Store.</p>
  <form method="post" action="/delete-account">
    <label for="email">ইমেইল · <span lang="en">Email</span></label>
    <input id="email" name="email" type="email" autocomplete="email" required value="{{.Email}}" {{if eq .Step "code"}}readonly{{end}}>
    {{if eq .Step "code"}}
    <label for="code">ইমেইলে পাঠানো কোড · <span lang="en">The code we emailed you</span></label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
    {{end}}
    {{with .ErrorCode}}
    <p role="alert">
      {{- if eq . "invalid_code"}}কোডটি ভুল বা মেয়াদ শেষ। <span lang="en">That code is wrong or has expired.</span>
      {{- else if eq . "invalid_request"}}ইমেইল ঠিকানাটি দেখে নিন। <span lang="en">Check the email address.</span>
      {{- else}}একটু পরে আবার চেষ্টা করুন। <span lang="en">Please try again later.</span>{{end -}}
    </p>
    {{end}}
    {{if eq .Step "code"}}
    <button>অ্যাকাউন্ট মুছুন · <span lang="en">Delete my account</span></button>
    <p><a href="/delete-account">নতুন কোড নিন · <span lang="en">Get a new code</span></a></p>
    {{else}}
    <button>কোড পাঠান · <span lang="en">Send a code</span></button>
    {{end}}
  </form>
  {{end}}
</section>
{{template "footer" .}}
